import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Icon, type IconName} from '../../components/Icon';
import {messages as commonMessages} from '../../components/messages';
import {Row} from '../../components/Row';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/Permissions';
import {
  messages,
  nameMessages,
  purposeMessages,
  statusMessages,
} from './messages';

type Props = {
  name: PermissionName;
  status: PermissionStatus;
  onGrant(): void;
  onOpenSettings(): void;
};

const ICONS: Record<PermissionName, IconName> = {
  camera: 'camera',
  microphone: 'audio',
  photos: 'picture',
};

export function PermissionRow({
  name,
  status,
  onGrant,
  onOpenSettings,
}: Props): ReactElement {
  const intl = useIntl();
  const title = intl.formatMessage(nameMessages[name]);
  const detail =
    status === 'notRequested' ? purposeMessages[name] : statusMessages[status];
  return (
    <Row icon={ICONS[name]} title={title} detail={intl.formatMessage(detail)}>
      {status === 'notRequested' && (
        <Button
          isSmall
          label={intl.formatMessage(messages.grant)}
          accessibilityHint={title}
          onPress={onGrant}
        />
      )}
      {status === 'denied' && (
        <Button
          isSmall
          variant="secondary"
          label={intl.formatMessage(commonMessages.openSettings)}
          accessibilityHint={title}
          onPress={onOpenSettings}
        />
      )}
      {status === 'granted' && <Icon name="check" color="success" />}
      {status === 'restricted' && <Icon name="lock" color="textSecondary" />}
    </Row>
  );
}
