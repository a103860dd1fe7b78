test.each([
  ['en-GB', true, 'Fri 9 Apr 00:30 (UTC+9)', '3 Sep 2027'],
  ['en-GB', false, 'Fri 9 Apr 12:30\u00a0AM (UTC+9)', '3 Sep 2027'],
  ['en-US', null, 'Fri, Apr 9 12:30\u00a0AM (UTC+9)', 'Sep 3, 2027'],
  ['en-US', true, 'Fri, Apr 9 00:30 (UTC+9)', 'Sep 3, 2027'],
  ['th-TH-u-ca-buddhist', null, 'Fri 9 Apr 00:30 (UTC+9)', '3 Sep 2027'],
])('a phone in %s with 24 hours %s writes %j and %j', (tag, hours24, instant, date) => {
  jest.resetModules();
  jest.doMock('./deviceLocale', () => ({ languageTag: () => tag, uses24Hours: () => hours24 }));
  const { instantText, dateWithYearText } = jest.requireActual('./formats');
  expect(instantText('2027-04-08T15:30:00Z', 'Asia/Tokyo')).toBe(instant);
  expect(dateWithYearText('2027-09-03')).toBe(date);
});
