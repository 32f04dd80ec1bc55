import { helpFor, helplineRegions } from './helplines';

describe('helpFor', () => {
  it("gives the region's emergency number and helpline", () => {
    expect(helpFor('GB')).toMatchObject({
      emergency: '999',
      helpline: { name: 'Samaritans', number: '116 123', dial: '116123' },
    });
    expect(helpFor('US')).toMatchObject({ emergency: '911', helpline: { dial: '988' } });
  });

  it('keeps leading zeros', () => {
    expect(helpFor('AU').emergency).toBe('000');
    expect(helpFor('ES').helpline?.dial).toBe('024');
  });

  it('ignores case', () => {
    expect(helpFor('de')).toEqual(helpFor('DE'));
  });

  it.each([null, '', 'AQ', '419', 'constructor'])('guesses no number for %p', (region) => {
    expect(helpFor(region)).toEqual({
      emergency: null,
      helpline: null,
      directoryUrl: 'https://findahelpline.com',
    });
  });

  it.each(helplineRegions)('has numbers that can be dialled for %s', (region) => {
    const { emergency, helpline } = helpFor(region);
    expect(emergency).toMatch(/^\d{3}$/);
    expect(helpline?.dial).toMatch(/^\d{3,11}$/);
    expect(helpline?.dial).not.toBe(emergency);
  });
});
