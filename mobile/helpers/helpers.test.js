import { getPreheatStatus } from './absencePlan';
import { splitSeriesAtGaps } from './chartPaths';
import { formatAge, formatDate } from './dateFormat';
import { deviceFormSchema } from './deviceForm';
import { getArcPosition, getDraggedSetpoint } from './dialGeometry';
import { groupGuideRows } from './guideSections';
import { getGridColumnCount } from './homeGrid';
import { formatSetpoint, formatTemperature } from './temperatureFormat';
import { matchesQuery } from './textSearch';

describe('formatTemperature', () => {
  test.each([
    [20.44, 'en', 'celsius', '20.4°'],
    [20.44, 'fr', 'celsius', '20,4°'],
    [20, 'en', 'fahrenheit', '68.0°'],
    [-0.04, 'en', 'celsius', '0.0°'],
    [null, 'en', 'fahrenheit', '–'],
  ])('formats %p °C in %s and %s as %s', (tempC, language, temperatureUnit, expectedText) => {
    expect(formatTemperature(tempC, { language, temperatureUnit })).toBe(expectedText);
  });
});

describe('formatSetpoint', () => {
  test.each([
    [21, 'celsius', '21°'],
    [17.5, 'celsius', '17.5°'],
    [21, 'fahrenheit', '70°'],
  ])('formats %p °C in %s as %s', (setpointC, temperatureUnit, expectedText) => {
    expect(formatSetpoint(setpointC, { language: 'en', temperatureUnit })).toBe(expectedText);
  });
});

describe('formatDate', () => {
  test('uses the given time zone and language', () => {
    const options = { pattern: 'dddd HH:mm', language: 'fr', timeZone: 'Europe/Paris' };

    expect(formatDate('2025-01-10T23:30:00Z', options)).toBe('samedi 00:30');
  });
});

describe('formatAge', () => {
  test.each([
    ['2025-01-10T11:59:30Z', 'just now'],
    ['2025-01-10T12:05:00Z', 'just now'],
    ['2025-01-10T09:00:00Z', '3 hours ago'],
  ])('formats %s at noon as "%s"', (instant, expectedText) => {
    const nowMs = Date.parse('2025-01-10T12:00:00Z');

    expect(formatAge(instant, { nowMs, language: 'en', justNowText: 'just now' })).toBe(
      expectedText,
    );
  });
});

describe('splitSeriesAtGaps', () => {
  const firstPoint = { timeMs: 0, value: 20.1 };
  const lastPoint = { timeMs: 200, value: 0 };

  test('joins points that are at most maxGapMs apart', () => {
    expect(splitSeriesAtGaps([firstPoint, lastPoint], 200)).toEqual([[firstPoint, lastPoint]]);
  });

  test('splits at an interval longer than maxGapMs', () => {
    expect(splitSeriesAtGaps([firstPoint, lastPoint], 199)).toEqual([[firstPoint], [lastPoint]]);
  });

  test('splits at a null value', () => {
    const points = [firstPoint, { timeMs: 100, value: null }, lastPoint];

    expect(splitSeriesAtGaps(points, 200)).toEqual([[firstPoint], [lastPoint]]);
  });
});

describe('getDraggedSetpoint', () => {
  const range = { minC: 7, maxC: 30, stepC: 1 };

  test('snaps to the step of the range', () => {
    const position = getArcPosition(0.6);

    expect(getDraggedSetpoint({ position, previousSetpointC: 19, range })).toBe(21);
  });

  test('stays at the minimum when the finger crosses the opening of the arc', () => {
    const position = getArcPosition(1);

    expect(getDraggedSetpoint({ position, previousSetpointC: 7, range })).toBe(7);
  });
});

describe('getGridColumnCount', () => {
  test.each([
    [320, 1, 2],
    [430, 1, 2],
    [820, 1, 4],
    [390, 1.5, 1],
  ])('gives a width of %p at font scale %p %p columns', (width, fontScale, expectedCount) => {
    expect(getGridColumnCount({ width, fontScale })).toBe(expectedCount);
  });
});

describe('deviceFormSchema', () => {
  const parseTankForm = (tankVolumeLitres) =>
    deviceFormSchema.safeParse({ kind: 'waterHeater', tankVolumeLitres });

  test.each([
    [' 200 L ', 200],
    ['62,5', 62.5],
    ['1,000', 1000],
    ['1 000 litres', 1000],
    ['', null],
  ])('reads the tank size %p as %p', (text, expectedLitres) => {
    expect(parseTankForm(text).data.tankVolumeLitres).toBe(expectedLitres);
  });

  test.each(['large', '-5', '5001'])('rejects the tank size %p', (text) => {
    expect(parseTankForm(text).success).toBe(false);
  });
});

describe('matchesQuery', () => {
  test.each([
    ['12 rue Molière', '12, rue moliere'],
    ['Sacré-Cœur', 'sacre coeur'],
    ['Flat 3', 'flat #3'],
  ])('finds %p by %p', (text, query) => {
    expect(matchesQuery([text], query)).toBe(true);
  });

  test('requires every word of the query', () => {
    expect(matchesQuery(['Mill Lane'], 'mill road')).toBe(false);
  });
});

describe('getPreheatStatus', () => {
  test.each(['notFollowingDeviceIds', 'changedFromAppDeviceIds'])(
    'does not report a room as started while its heater is in %s',
    (field) => {
      const absence = {
        unconfirmedDeviceIds: [],
        notFollowingDeviceIds: [],
        changedFromAppDeviceIds: [],
        [field]: ['radiator'],
      };

      expect(getPreheatStatus([{ deviceId: 'radiator', isStarted: true }], absence)).toBe(
        'changed',
      );
    },
  );
});

describe('groupGuideRows', () => {
  const devices = ['Attic', 'Hall', 'Kitchen', 'Loft', 'Study'].map((name) => ({
    name,
    kind: 'radiator',
    model: 'RAD-150',
    guideId: 'rad-150',
  }));

  test.each([
    ['', 'Attic, Hall, Kitchen and 2 more'],
    ['study', 'Study'],
  ])('for the query %p, describes a model as %p', (query, expectedSubtitle) => {
    const { siteModels } = groupGuideRows({ guides: [], devices, query });

    expect(siteModels).toMatchObject([{ subtitle: expectedSubtitle }]);
  });
});
