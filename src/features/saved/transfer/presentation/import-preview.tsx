import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '@/core/core-context';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { space, themedStyles } from '@/core/theme/theme';
import { Button } from '@/core/ui/button';
import { SectionTitle } from '@/core/ui/section-title';
import { Text } from '@/core/ui/text';
import { planAdditions } from '../../domain/edits';
import { MAX_SAVED } from '../../domain/saved-item';
import { useSaved, useSavedItems } from '../../presentation/saved-context';
import { showRefusal } from '../../presentation/saved-notices';
import { useItemNames } from '../../presentation/use-place-name';
import type { CarriedPlace } from '../domain/list-text';

interface ImportPreviewProps {
  places: readonly CarriedPlace[];
  /** Not called if any place was left out, so that those stay on screen. */
  onAllAdded(): void;
}

/** What adding these places would do, and the button that does it. */
export function ImportPreview({
  places,
  onAllAdded,
}: ImportPreviewProps): ReactElement {
  const saved = useSaved();
  const { notices } = useCore();
  const { added, leftOut, alreadySaved } = planAdditions(
    useSavedItems(),
    places,
  );
  const text = strings.transfer;

  async function add(): Promise<void> {
    const result = await saved.addAll(places);
    if (typeof result === 'string') showRefusal(notices, result);
    else if (result.leftOut.length === 0) onAllAdded();
  }

  return (
    <>
      {added.length > 0 ? (
        <Button
          testID="import-confirm"
          label={text.add(added.length)}
          onPress={add}
        />
      ) : (
        <Text role="alert" bold>
          {text.nothingToAdd}
        </Text>
      )}
      <PlaceGroup
        testID="import-left-out"
        title={text.leftOut(leftOut.length, MAX_SAVED)}
        places={leftOut}
      />
      <PlaceGroup testID="import-added" title={text.added} places={added} />
      <PlaceGroup
        testID="import-already-saved"
        title={text.alreadySaved}
        places={alreadySaved}
      />
    </>
  );
}

interface PlaceGroupProps {
  testID: string;
  title: string;
  places: readonly CarriedPlace[];
}

function PlaceGroup({
  testID,
  title,
  places,
}: PlaceGroupProps): ReactElement | null {
  if (places.length === 0) return null;
  return (
    <View testID={testID}>
      <SectionTitle>{title}</SectionTitle>
      {places.map((place) => (
        <PlaceRow key={place.kind + place.refId} place={place} />
      ))}
    </View>
  );
}

function PlaceRow({ place }: { place: CarriedPlace }): ReactElement {
  const { kind, refId, label, services } = place;
  const { name, title } = useItemNames({ ...place, savedName: null });
  const detail = dotted(
    label && name,
    kind === 'bus_stop' && !name.endsWith(refId) && refId,
    services.length > 0 && strings.transfer.buses(services),
  );
  return (
    <View accessible style={useStyles().row}>
      <Text bold>{title}</Text>
      {detail ? (
        <Text size="caption" color="secondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
}));
