import { createCsvFile, exceedsImportByteLimit } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  ListRow,
  RowGroup,
  Screen,
  SectionHeader,
  TextInput,
} from '../../../components';
import { useShareFile } from '../../../hooks';
import { useStaffFilePicker } from '../../../hooks/staff/useStaffFilePicker';

function ExampleFileRow() {
  const { t } = useTranslation();
  const { mutate: shareFile, error } = useShareFile();
  const exampleTable = t('staff.import.exampleFile', { returnObjects: true });
  return (
    <>
      <RowGroup>
        <ListRow
          icon="file-download-outline"
          title={t('staff.import.example')}
          subtitle={t('staff.import.exampleDetail')}
          onPress={() => shareFile(createCsvFile(exampleTable))}
        />
      </RowGroup>
      <ErrorNotice error={error} />
    </>
  );
}

/** Calls `onSelect` with `{ fileName, text }`; `fileName` is null for pasted rows. */
export function ImportSourceStep({ pastedText, onChangePastedText, onSelect }) {
  const { t } = useTranslation();
  const picker = useStaffFilePicker();
  const isPasteTooLarge = exceedsImportByteLimit(pastedText);

  function pickFile() {
    picker.mutate(undefined, { onSuccess: (file) => file && onSelect(file) });
  }

  return (
    <Screen
      title={t('staff.import.title')}
      footer={
        pastedText !== '' && (
          <Button
            label={t('staff.import.previewPaste')}
            disabled={isPasteTooLarge}
            requiresNetwork
            onPress={() => onSelect({ fileName: null, text: pastedText })}
          />
        )
      }
    >
      <Card style={styles.fileCard}>
        <EmptyState
          isPlain
          icon="file-table"
          title={t('staff.import.fileTitle')}
          message={t('staff.import.fileMessage')}
        >
          <ErrorNotice error={picker.error} />
          <Button
            icon="folder-open-outline"
            label={t('staff.import.chooseFile')}
            isBusy={picker.isPending}
            requiresNetwork
            onPress={pickFile}
          />
        </EmptyState>
      </Card>
      <SectionHeader title={t('staff.import.pasteTitle')} />
      <Card>
        <TextInput
          label={t('staff.import.pastedRows')}
          value={pastedText}
          onChangeText={onChangePastedText}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          contentStyle={styles.pasteInput}
          helperText={t('staff.import.pasteHint')}
          errorMessage={isPasteTooLarge ? t('staff.import.errors.tooLarge') : undefined}
        />
      </Card>
      <ExampleFileRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fileCard: { padding: 0 },
  pasteInput: { maxHeight: 160 },
});
