import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { UnreadBadge } from '../replies/UnreadBadge';
import { ViewingStrip } from '../replies/ViewingStrip';
import { ApplicantFigures } from './ApplicantFigures';
import { ApplicantIdentity } from './ApplicantIdentity';
import { canDecline } from './useDeclineSelection';

function Checkmark({ isSelected }) {
  return (
    <View className="size-touch items-center justify-center">
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size="large"
        color={isSelected ? 'action' : 'muted'}
      />
    </View>
  );
}

/** Opens the applicant, or is a checkbox while `isSelecting`. A long press starts selecting. */
export const ApplicantCard = memo(function ApplicantCard({
  application,
  isSelecting,
  isSelected,
  onToggle,
}) {
  const navigation = useNavigation();
  const { id, status, applicant, sharedDocumentCount, viewing, unreadMessageCount } = application;
  const isSelectable = canDecline(application);
  const toggleRow = () => onToggle(id);
  const pressProps = isSelecting
    ? { role: 'checkbox', 'aria-checked': isSelected, disabled: !isSelectable, onPress: toggleRow }
    : {
        role: 'button',
        onPress: () => navigation.navigate('Applicant', { applicationId: id }),
        onLongPress: isSelectable ? toggleRow : undefined,
      };
  return (
    <Card variant={status === 'sent' ? 'highlighted' : 'outlined'}>
      <Pressable
        {...pressProps}
        className={clsx('gap-2.5 p-3.5 active:opacity-70', pressProps.disabled && 'opacity-40')}
      >
        <ApplicantIdentity
          application={application}
          leading={isSelecting && isSelectable ? <Checkmark isSelected={isSelected} /> : undefined}
        />
        {applicant && (
          <ApplicantFigures applicant={applicant} documentCount={sharedDocumentCount} />
        )}
        {viewing && <ViewingStrip application={application} role="lister" />}
        <UnreadBadge count={unreadMessageCount} />
      </Pressable>
    </Card>
  );
});
