import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline, useNow } from '@/core/core-context';
import { strings } from '@/core/strings';
import { formatMoment } from '@/core/time';
import { Callout } from '@/core/ui/callout';
import { ExternalLink } from '@/core/ui/external-link';
import { isAnyKnown, type LineStatus } from '../../domain/line-status';
import { Note } from '../note';
import { useRail } from '../rail-context';

/** Only ever handed to the user's browser. The app never fetches it. */
const LTA_STATUS_PAGE = 'https://www.mytransport.sg/trainstatus';

const text = strings.rail.alerts;

/** Says, once for a whole screen, how old the status is or why there is none. */
export function StatusNote({
  statuses,
}: {
  statuses: LineStatus[];
}): ReactElement {
  const { reply, failure } = useStore(useRail().alerts.store);
  const isOnline = useIsOnline();
  const time = useNow((now) => reply && formatMoment(reply.fetchedAt, now));
  const isKnown = isAnyKnown(statuses);

  if (isKnown && time && isOnline && !failure) {
    return <Note>{strings.updated(time)}</Note>;
  }

  const cause =
    failure === 'not-connected'
      ? text.notConnected
      : failure && strings.causes[failure];
  const detail = (time ? strings.lastUpdated(time) : cause) ?? undefined;
  return (
    <View>
      {isKnown ? (
        <Callout title={text.failed} detail={detail} />
      ) : (
        <>
          <Note size="body" color="text">
            {text.status.unknown}
          </Note>
          {detail && <Note>{detail}</Note>}
        </>
      )}
      <ExternalLink
        name={text.ltaPage}
        detail={text.opensBrowser}
        url={LTA_STATUS_PAGE}
      />
    </View>
  );
}
