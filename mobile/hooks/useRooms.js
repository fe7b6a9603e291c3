import { deleteRoom } from '../api/roomApi';
import { acceptRoomSuggestion, addRoom, saveRoom } from '../services/roomService';
import { useSiteStore } from '../stores/siteStore';
import { useSiteMutation } from './useSiteMutation';

/** @returns {object[]} The selected site's rooms, in display order. */
export function useRooms() {
  return useSiteStore((state) => state.rooms);
}

/** @returns {object | null} Null once the room has been deleted. */
export function useRoom(roomId) {
  return useSiteStore((state) => state.rooms.find((room) => room.id === roomId) ?? null);
}

/** `mutate` takes the name. */
export function useAddRoom() {
  return useSiteMutation(addRoom);
}

/** `mutate` takes `{ roomId, name, order, deviceIds }`. */
export function useSaveRoom() {
  return useSiteMutation(saveRoom);
}

/** `mutate` takes the room ID. */
export function useDeleteRoom() {
  return useSiteMutation(deleteRoom);
}

/** `mutate` takes the device. */
export function useAcceptRoomSuggestion() {
  return useSiteMutation(acceptRoomSuggestion);
}
