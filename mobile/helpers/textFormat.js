export const NO_BREAK_SPACE = '\u00A0';

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
