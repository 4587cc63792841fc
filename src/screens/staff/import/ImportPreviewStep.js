import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  FilterChip,
  QueryState,
  Screen,
  SubmitFooter,
  Text,
  WrapRow,
} from '../../../components';
import { BULK_CALL_TIMEOUT_MS } from '../../../constants/timeouts';
import { useBackButton, useCallable, useCallableQuery, useSession } from '../../../hooks';
import { ImportPreviewList } from './ImportPreviewList';

function countImportedPeople({ additions, updates, roleChanges }, roleChangeMemberIds) {
  const confirmedChanges = roleChanges.filter(({ memberId }) =>
    roleChangeMemberIds.includes(memberId),
  );
  return uniq([...additions, ...updates, ...confirmedChanges].map((row) => row.rowNumber)).length;
}

function SiteSelector({ sites, siteId, onChange }) {
  const { t } = useTranslation();
  return (
    <WrapRow>
      <FilterChip
        label={t('fields.siteId')}
        icon="map-marker-outline"
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={siteId}
        onChange={onChange}
      />
      <Text variant="bodySmall" isMuted>
        {t('staff.import.siteHint')}
      </Text>
    </WrapRow>
  );
}

export function ImportPreviewStep({ source: { fileName, text }, onBack, onImported }) {
  const { t } = useTranslation();
  const { activeSites } = useSession();
  const [siteId, setSiteId] = useState(activeSites[0].id);
  const [roleChangeMemberIds, setRoleChangeMemberIds] = useState([]);
  const input = { text, siteId };
  const query = useCallableQuery('previewStaffImport', input, {
    timeoutMs: BULK_CALL_TIMEOUT_MS,
    staleTime: Infinity,
  });
  const importMutation = useCallable('importStaff', {
    timeoutMs: BULK_CALL_TIMEOUT_MS,
  });
  useBackButton(onBack);
  const fileError = query.data?.errors.find(({ rowNumber }) => rowNumber === null);
  const count = query.data && countImportedPeople(query.data, roleChangeMemberIds);

  return (
    <Screen
      title={t('staff.import.previewTitle')}
      subtitle={fileName ?? t('staff.import.pastedRows')}
      onBack={onBack}
      toolbar={
        activeSites.length > 1 &&
        !fileError && <SiteSelector sites={activeSites} siteId={siteId} onChange={setSiteId} />
      }
      footer={
        query.data &&
        !fileError && (
          <SubmitFooter
            label={t('staff.import.submit', { count })}
            disabled={count === 0}
            mutation={importMutation}
            onPress={() =>
              importMutation.mutate({ ...input, roleChangeMemberIds }, { onSuccess: onImported })
            }
          />
        )
      }
      isScrollable={false}
    >
      <QueryState
        query={query}
        isEmpty={Boolean(fileError)}
        empty={
          fileError && (
            <EmptyState
              icon="file-alert-outline"
              tone="danger"
              title={t('staff.import.refusedTitle')}
              message={t(`staff.import.errors.${fileError.code}`, fileError)}
            >
              <Button label={t('staff.import.startAgain')} onPress={onBack} />
            </EmptyState>
          )
        }
      >
        {(preview) => (
          <ImportPreviewList
            preview={preview}
            roleChangeMemberIds={roleChangeMemberIds}
            onChangeRoleChangeMemberIds={setRoleChangeMemberIds}
          />
        )}
      </QueryState>
    </Screen>
  );
}
