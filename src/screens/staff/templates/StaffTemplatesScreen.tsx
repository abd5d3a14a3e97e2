import { useTranslation } from 'react-i18next';

import { categories } from '../../../broadcastEditing/formValues';
import {
  categoryStyles,
  ListGroup,
  ListRow,
  Screen,
  Section,
  SkeletonCards,
  Text,
  type IconName,
} from '../../../components/common';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import { useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useBroadcastTemplates } from '../../../queries/broadcastTemplates';

const TEMPLATE_ICONS: Partial<Record<string, IconName>> = {
  strongEarthquake: 'earthquake',
  fire: 'local-fire-department',
  typhoonApproaching: 'cyclone',
  sheltersOpened: 'meeting-room',
  sheltersClosed: 'no-meeting-room',
  fireExtinguished: 'fire-extinguisher',
  roadClosed: 'remove-road',
  roadReopened: 'add-road',
  waterOutage: 'format-color-reset',
  plannedWaterOutage: 'plumbing',
  waterRestored: 'water-drop',
  powerOutage: 'power-off',
  heatStrokeAlert: 'thermostat',
  bearSighting: 'pets',
  drillAnnouncement: 'groups',
};

export function StaffTemplatesScreen({
  navigation,
}: ScreenProps<'StaffTemplates'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useBroadcastTemplates();

  return (
    <Screen title={t('staffOrders.templates.title')}>
      <Text color="textSecondary">
        {t('staffOrders.templates.introduction')}
      </Text>
      <StaffQueryError query={query} />
      {query.isPending && <SkeletonCards />}
      {query.data &&
        categories.map(category => (
          <Section key={category} title={t(`common.categories.${category}`)}>
            <ListGroup>
              {query.data
                .filter(template => template.category === category)
                .map(template => (
                  <ListRow
                    key={template.id}
                    title={template.names[language] ?? template.id}
                    icon={TEMPLATE_ICONS[template.id] ?? 'campaign'}
                    iconTone={categoryStyles[category].tone}
                    onPress={() =>
                      navigation.navigate('StaffTemplateForm', { template })
                    }
                  />
                ))}
            </ListGroup>
          </Section>
        ))}
    </Screen>
  );
}
