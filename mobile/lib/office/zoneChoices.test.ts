import { zoneChoices } from './zoneChoices';

const airport = (code: string, city: string, zone: string, country = 'US') => ({
  code,
  city,
  name: `${city} Airport`,
  zone,
  country,
  latitude: 0,
  longitude: 0,
});

test.each([
  ['Silverstone', [], 'Europe/London', 'GB'],
  ['Monza', [], 'Europe/Rome', 'IT'],
  ['Suzuka', [], 'Asia/Tokyo', 'JP'],
  ['Spa', [airport('SPA', 'Spartanburg', 'America/New_York')], 'Europe/Brussels', 'BE'],
  ['Austin', [airport('ASQ', 'Austin', 'America/Los_Angeles')], 'America/Chicago', 'US'],
  ['Paris', [airport('PRX', 'Paris', 'America/Chicago')], 'Europe/Paris', 'FR'],
  ['man', [airport('MAN', 'Manchester', 'Europe/London', 'GB')], 'Europe/London', 'GB'],
  ['Belgium', [], 'Europe/Brussels', 'BE'],
  ['Europe/Rome', [], 'Europe/Rome', 'IT'],
])('"%s" leads with the well-known place', (search, airports, zone, country) => {
  expect(zoneChoices(search, airports)[0]).toMatchObject({ zone, country });
});
