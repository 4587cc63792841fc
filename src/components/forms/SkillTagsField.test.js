import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createFormControl, useForm } from 'react-hook-form';
import { ThemeProvider } from 'react-native-paper';

import { lightTheme } from '../../constants/theme';
import '../../i18n';
import { SkillTagsField } from './SkillTagsField';

function SkillsForm({ formControl }) {
  const { control } = useForm({ formControl });
  return (
    <SkillTagsField
      control={control}
      name="skillTags"
      label="Skills"
      suggestions={['Forklift', 'First aid']}
    />
  );
}

/** Returns a function that reads the form's `skillTags`. */
async function renderField(skillTags = []) {
  const { formControl, getValues } = createFormControl({ defaultValues: { skillTags } });
  await renderAsync(
    <ThemeProvider theme={lightTheme}>
      <SkillsForm formControl={formControl} />
    </ThemeProvider>,
  );
  return () => getValues('skillTags');
}

function typeSkill(text) {
  return fireEventAsync.changeText(screen.getByLabelText('Skills'), text);
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('includes a tag that was typed but not submitted', async () => {
  const getSkillTags = await renderField(['Forklift']);

  await typeSkill('Weld');
  await typeSkill('Welding');

  expect(getSkillTags()).toEqual(['Forklift', 'Welding']);
});

it('uses the spelling of a matching suggestion', async () => {
  const getSkillTags = await renderField();

  await typeSkill('forklift');

  expect(getSkillTags()).toEqual(['Forklift']);
});

it('keeps an existing tag that is a prefix of the typed tag', async () => {
  const getSkillTags = await renderField(['Forklift']);

  await typeSkill('Forklift');
  await typeSkill('Forklift repair');

  expect(getSkillTags()).toEqual(['Forklift', 'Forklift repair']);
});

it('replaces the typed text with a selected suggestion', async () => {
  const getSkillTags = await renderField();
  await typeSkill('fir');

  await fireEventAsync.press(screen.getByLabelText('Add First aid'));

  expect(getSkillTags()).toEqual(['First aid']);
});

it('removes a tag', async () => {
  const getSkillTags = await renderField(['Forklift']);

  await fireEventAsync.press(screen.getByLabelText('Remove Forklift'));

  expect(getSkillTags()).toEqual([]);
});
