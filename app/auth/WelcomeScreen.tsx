import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionNotice } from '@/components/auth/SessionNotice';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/ListRow';
import { Mascot } from '@/components/common/Mascot';
import { Page } from '@/components/common/Page';
import { Fill, Row } from '@/components/common/Row';
import { Words } from '@/components/common/Words';
import type { RouteProps } from '@/types/navigation.types';
import { space } from '@/utils/tokens';

const STEPS = [
  { key: 'quiz', icon: 'smile' },
  { key: 'report', icon: 'bar-chart-2' },
  { key: 'plan', icon: 'book-open' },
] as const;

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>) {
  const { t } = useTranslation();
  return (
    <Page
      testID="welcome"
      footer={
        <>
          <Button label={t('home.welcome.signUp')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            look="plain"
            label={t('home.welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <View style={styles.middle}>
        <SessionNotice />
        <Mascot pose="greet" size={160} />
        <View>
          <Words variant="title" centered>
            {t('appName')}
          </Words>
          <Words tone="quiet" centered>
            {t('home.welcome.pitch')}
          </Words>
        </View>
        <View style={styles.steps}>
          {STEPS.map(({ key, icon }) => (
            <Row key={key} gap={12}>
              <IconTile name={icon} />
              <Fill>
                <Words>{t(`home.welcome.${key}`)}</Words>
              </Fill>
            </Row>
          ))}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.m, paddingTop: space.m },
  steps: { gap: space.s, width: '100%', maxWidth: 320, alignSelf: 'center' },
});
