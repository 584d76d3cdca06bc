import {useRef, type ReactElement} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IntroLayout} from '../../components/IntroLayout';
import type {PermissionName} from '../../services/Permissions';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  gateCompleted,
  openSystemSettings,
  requestPermission,
  selectHasCaptureAccess,
  selectPermissionStatuses,
  type PermissionStatuses,
} from '../../store/permissions';
import {messages, templates} from './messages';
import {PermissionRow} from './PermissionRow';

const PERMISSION_NAMES: PermissionName[] = ['camera', 'microphone', 'photos'];
const CONTENT_HEIGHT = 450;

function getFooterMessage(
  {camera, microphone, photos}: PermissionStatuses,
  hasCaptureAccess: boolean,
): MessageDescriptor {
  if (camera === 'restricted' || microphone === 'restricted') {
    return messages.captureRestricted;
  }
  if (!hasCaptureAccess) {
    return messages.captureMissing;
  }
  return photos === 'granted' ? messages.ready : messages.photosMissing;
}

export function PermissionsGate(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const statuses = useAppSelector(selectPermissionStatuses);
  const hasCaptureAccess = useAppSelector(selectHasCaptureAccess);
  const isPromptOpen = useRef(false);

  // Android reports a request as denied if another prompt is already open.
  async function grantAccess(name: PermissionName): Promise<void> {
    if (isPromptOpen.current) {
      return;
    }
    isPromptOpen.current = true;
    try {
      await dispatch(requestPermission(name));
    } finally {
      isPromptOpen.current = false;
    }
  }

  return (
    <IntroLayout
      title={intl.formatMessage(templates.title, {br: '\n'})}
      subtitle={intl.formatMessage(messages.subtitle)}
      contentHeight={CONTENT_HEIGHT}
      footer={
        <>
          <AppText variant="caption" color="textSecondary" isCentered>
            {intl.formatMessage(getFooterMessage(statuses, hasCaptureAccess))}
          </AppText>
          <Button
            label={intl.formatMessage(messages.continue)}
            isDisabled={!hasCaptureAccess}
            onPress={() => dispatch(gateCompleted())}
          />
        </>
      }>
      <Card>
        {PERMISSION_NAMES.map(name => (
          <PermissionRow
            key={name}
            name={name}
            status={statuses[name]}
            onGrant={() => grantAccess(name)}
            onOpenSettings={() => dispatch(openSystemSettings())}
          />
        ))}
      </Card>
    </IntroLayout>
  );
}
