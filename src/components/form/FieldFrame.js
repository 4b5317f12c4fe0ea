import { clsx } from 'clsx';
import { use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { ScrollToViewContext } from '../../hooks/useScrollToView';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useFormContext } from './FormProvider';

/** The label, hint and error around a control. The form's first invalid field scrolls into view. */
export function FieldFrame({ name, label, hint, errorMessage, className, children }) {
  const viewRef = useRef(null);
  const { failure, firstInvalidFieldName } = useFormContext();
  const scrollToView = use(ScrollToViewContext);
  useIosAnnouncement(name === firstInvalidFieldName && errorMessage);

  useEffect(() => {
    if (name === firstInvalidFieldName) scrollToView?.(viewRef.current);
  }, [failure, name, firstInvalidFieldName, scrollToView]);

  return (
    <View ref={viewRef} collapsable={false} className={clsx('gap-1.5', className)}>
      {label && <Text weight="medium">{label}</Text>}
      {children}
      {errorMessage && (
        <View accessible role="alert" aria-live="polite" className="flex-row gap-1">
          <Icon name="alert-circle" size="small" color="danger" />
          <Text variant="caption" color="danger" className="flex-1">
            {errorMessage}
          </Text>
        </View>
      )}
      {!errorMessage && hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
