import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { ExternalLink } from '@/core/ui/external-link';

const LICENCE_URL =
  'https://datamall.lta.gov.sg/content/datamall/en/SingaporeOpenDataLicence.html';

/** The notice that LTA's licence asks for. */
export function LtaCredit(): ReactElement {
  return (
    <ExternalLink
      name={strings.bus.source}
      detail={strings.bus.licence}
      url={LICENCE_URL}
    />
  );
}
