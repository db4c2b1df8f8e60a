import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { closeSheet, openSheet } from '../../../components/overlay/overlays';
import Screen from '../../../components/Screen';
import SessionTabs from '../../../navigation/SessionTabs';
import { space } from '../../../theme/theme';
import LeaveButton from '../../sharing/components/LeaveButton';
import SharingBar from '../../sharing/components/SharingBar';
import OrganizerMenu from '../components/OrganizerMenu';
import Progress from '../components/Progress';
import { selectIsOrganizer } from '../sessionsSlice';
import { useHeading } from '../useSession';

const SessionScreen = ({ navigation, route }) => {
  const { sessionId } = route.params;
  const { name, status } = useHeading(sessionId);
  const organizer = useSelector(state => selectIsOrganizer(state, sessionId));
  const gone = !status;

  useEffect(() => {
    if (!gone) return;
    closeSheet();
    navigation.popTo('Main');
  }, [gone, navigation]);
  if (gone) return null;

  const actions = organizer ? (
    <IconButton
      icon="dots-vertical"
      label="Manage session"
      onPress={() => openSheet(<OrganizerMenu sessionId={sessionId} />)}
    />
  ) : (
    <LeaveButton sessionId={sessionId} />
  );

  return (
    <Screen tabbed title={name} actions={actions}>
      <View style={styles.status}>
        <SharingBar sessionId={sessionId} />
        {status === 'finished' && (
          <Banner icon="lock-outline" tone="good" text="This session is finished and read-only">
            <Button
              kind="quiet"
              title="Summary"
              onPress={() => navigation.navigate('PastSession', { sessionId })}
            />
          </Banner>
        )}
        <Progress sessionId={sessionId} />
      </View>
      <SessionTabs sessionId={sessionId} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  status: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
});

export default SessionScreen;
