import { useNavigation } from '@react-navigation/native';
import { findApprovalErrorCode } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionSheet,
  Button,
  Notice,
  ReadOnlyNote,
  Text,
  TextLink,
  WrapRow,
} from '../../../components';
import { useNow } from '../../../hooks';
import { DecisionNoteSheet } from './DecisionNoteSheet';
import { useRequestDecision } from './useRequestDecision';

/** Approve and Decline with an optional note, or the reason why this member cannot decide. */
export function DecisionControls({ request, decisionErrorCode, note = '', onChangeNote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const approvalErrorCode = findApprovalErrorCode(request, useNow());
  const { decideRequest, pendingDecision, overrideSheet } = useRequestDecision();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  if (decisionErrorCode) return <ReadOnlyNote message={t(`errors.${decisionErrorCode}`)} />;

  const needsCoverChoice = request.type === 'cover' && !request.coverMemberId;
  const approveRequest = () => decideRequest(request, { decision: 'approve', note });
  const coverChoices = [
    {
      icon: 'account-search-outline',
      label: t('requests.decision.pickCover'),
      description: t('requests.decision.pickCoverHint'),
      onPress: () =>
        navigation.navigate('FindCover', { shiftId: request.shiftId, requestId: request.id, note }),
    },
    {
      icon: 'hand-back-right-outline',
      label: t('requests.decision.leaveOpen'),
      description: t('requests.decision.leaveOpenHint', request),
      onPress: approveRequest,
    },
  ];

  return (
    <>
      {approvalErrorCode && (
        <Notice
          tone="neutral"
          icon="clock-outline"
          message={t(`errors.${approvalErrorCode}`, request)}
        />
      )}
      {note !== '' && <Text isMuted>{t('requests.decision.yourNote', { note })}</Text>}
      <WrapRow>
        <TextLink
          requiresNetwork
          label={t(note ? 'requests.decision.editNote' : 'requests.decision.addNote')}
          onPress={() => setOpenSheetName('note')}
        />
        <WrapRow style={styles.buttons}>
          <Button
            isCompact
            requiresNetwork
            variant="outlined"
            label={t('requests.decision.decline')}
            accessibilityHint={request.memberName}
            isBusy={pendingDecision === 'decline'}
            disabled={pendingDecision === 'approve'}
            onPress={() => decideRequest(request, { decision: 'decline', note })}
          />
          <Button
            isCompact
            requiresNetwork
            label={t('requests.decision.approve')}
            accessibilityHint={request.memberName}
            isBusy={pendingDecision === 'approve'}
            disabled={pendingDecision === 'decline' || approvalErrorCode !== null}
            onPress={needsCoverChoice ? () => setOpenSheetName('cover') : approveRequest}
          />
        </WrapRow>
      </WrapRow>
      {openSheetName === 'note' && (
        <DecisionNoteSheet
          request={request}
          note={note}
          onSave={onChangeNote}
          onDismiss={closeSheet}
        />
      )}
      {openSheetName === 'cover' && (
        <ActionSheet
          title={t('requests.decision.whoCovers')}
          items={coverChoices}
          onDismiss={closeSheet}
        />
      )}
      {overrideSheet}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginLeft: 'auto', flexShrink: 1 },
});
