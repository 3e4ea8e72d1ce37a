import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../layout/EmptyView';
import { ActionButton } from '../ui/ActionButton';
import type { GlyphName } from '../ui/Glyph';

/** What a tab shows to someone who is not signed in. */
export function VisitorView({ icon }: { icon: GlyphName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={icon}
      title={t('auth.visitorTitle')}
      text={t('auth.visitorText')}
    >
      <ActionButton
        label={t('auth.browse')}
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'NearbyRequests' },
            { pop: true },
          )
        }
      />
      <ActionButton
        look="outlined"
        label={t('auth.haveAccount')}
        onPress={() => navigation.navigate('SignIn', {})}
      />
    </EmptyView>
  );
}
