/** Stands in for `ServerConnection`, and records messages as the server would parse them. */
export class RecordingConnection {
  sentMessages = [];
  isCongested = false;
  isUnreachable = false;

  sendMessage(type, payload) {
    if (this.isUnreachable) return;
    this.sentMessages.push(JSON.parse(JSON.stringify({ type, payload })));
  }

  listPayloads(type) {
    return this.sentMessages
      .filter((message) => message.type === type)
      .map(({ payload }) => payload);
  }
}
