import type React from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { COLORS } from '@/theme';
import { joinParts } from '@/utils/text';

import { Button, ButtonRow } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { RowContent } from './ListRow';

type BannerVariant = 'info' | 'success' | 'warning' | 'error';

interface BannerProps {
  /** The `success` and `error` variants report an outcome, so they are announced. */
  variant?: BannerVariant;
  icon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

const APPEARANCES: Record<BannerVariant, { icon: IconName; color: string }> = {
  info: { icon: 'information-circle-outline', color: COLORS.lavender },
  success: { icon: 'checkmark-circle-outline', color: COLORS.accent },
  warning: { icon: 'alert-circle-outline', color: COLORS.amber },
  error: { icon: 'warning-outline', color: COLORS.error },
};

export const Banner: React.FC<BannerProps> = ({
  variant = 'info',
  icon,
  title,
  message,
  action,
  onDismiss,
}) => {
  const appearance = APPEARANCES[variant];
  const isOutcome = variant === 'success' || variant === 'error';
  useAnnouncement(isOutcome ? joinParts([title, message], '. ') : null);

  return (
    <Card style={{ borderColor: appearance.color }}>
      <RowContent
        icon={icon ?? appearance.icon}
        iconColor={appearance.color}
        title={title}
        subtitle={message}
      />
      {(action ?? onDismiss) && (
        <ButtonRow>
          {action && <Button variant="secondary" {...action} />}
          {onDismiss && (
            <Button
              variant="text"
              label="Dismiss"
              accessibilityLabel={`Dismiss: ${title}`}
              onPress={onDismiss}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
};
