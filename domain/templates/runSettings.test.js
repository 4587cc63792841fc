import { createPresetRotation, createTeamCrew, getDefaultRunSettings, setCrew } from '../index.js';

const template = createPresetRotation('fourOnFourOffDays', String);
const [red, blue, green] = ['red', 'blue', 'green'].map((id) => ({ id }));
const crews = [red, blue].map(createTeamCrew);
const today = '2027-03-09';

describe('getDefaultRunSettings', () => {
  const previousRun = { fromDate: '2027-04-01', toDate: '2027-04-10', crews, requiredCount: 5 };

  it('gives a first run one team per offset for four weeks from tomorrow', () => {
    const settings = getDefaultRunSettings({ template, teams: [red, blue, green], today });
    expect(settings).toMatchObject({ fromDate: '2027-03-10', toDate: '2027-04-06', crews });
  });

  it('continues previousRun for the same number of days', () => {
    const settings = getDefaultRunSettings({ template, teams: [blue, red], previousRun, today });
    const expectedRange = { fromDate: '2027-04-11', toDate: '2027-04-20' };
    expect(settings).toMatchObject({ ...expectedRange, crews, requiredCount: 5 });
  });

  it('starts today when previousRun ended in the past', () => {
    const settings = getDefaultRunSettings({
      template,
      teams: [],
      previousRun,
      today: '2027-05-01',
    });
    expect(settings.fromDate).toBe('2027-05-01');
  });

  it('omits a team that was deleted since previousRun', () => {
    const settings = getDefaultRunSettings({ template, teams: [blue], previousRun, today });
    expect(settings.crews).toEqual([createTeamCrew(blue, 1)]);
  });
});

describe('setCrew', () => {
  it('replaces the crew at the same teamIndex', () => {
    expect(setCrew(crews, createTeamCrew(green, 0))).toEqual([green, blue].map(createTeamCrew));
  });

  it('swaps two teams when the new one already has an offset', () => {
    expect(setCrew(crews, createTeamCrew(blue, 0))).toEqual([blue, red].map(createTeamCrew));
  });
});
