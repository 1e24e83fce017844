import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '@/core/strings';
import { formatDate } from '@/core/time';
import { ExternalLink } from '@/core/ui/external-link';
import { SectionTitle } from '@/core/ui/section-title';
import { Text } from '@/core/ui/text';
import { LtaCredit } from '@/features/bus/presentation/lta-credit';
import { useRail } from '@/features/rail/presentation/rail-context';

/** Whose data and type the app uses. */
export function Credits(): ReactElement {
  const { credits, version, asOf } = useRail().network();
  const text = strings.about;
  return (
    <>
      <SectionTitle>{text.credits}</SectionTitle>
      <Text>{text.ltaNotice}</Text>
      <View>
        <LtaCredit />
        <ExternalLink
          name={strings.nearby.map.credit}
          detail={text.mapLicence}
          url="https://www.openstreetmap.org/copyright"
        />
        {credits.map(({ name, url, terms }) => (
          <ExternalLink
            key={name}
            name={name}
            detail={text.railCredit(terms)}
            url={url}
          />
        ))}
        <ExternalLink
          name={text.font}
          detail={text.fontLicence}
          url="https://rsms.me/inter/"
        />
      </View>
      <Text size="caption" color="secondary">
        {text.railVersion(version, formatDate(asOf))}
      </Text>
    </>
  );
}
