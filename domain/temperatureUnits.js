export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'];

export function convertToFahrenheit(tempC) {
  return (tempC * 9) / 5 + 32;
}

export function convertToCelsius(tempF) {
  return ((tempF - 32) * 5) / 9;
}
