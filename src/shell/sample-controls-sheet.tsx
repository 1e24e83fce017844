import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { strings } from '@/core/strings';
import { Button } from '@/core/ui/button';
import { SectionTitle } from '@/core/ui/section-title';
import { Segmented } from '@/core/ui/segmented';
import type { SheetControl } from '@/core/ui/sheet/control';
import { Sheet } from '@/core/ui/sheet/sheet';
import type { SampleFault } from '@/features/bus/data/sample-source';
import { useBus } from '@/features/bus/presentation/bus-context';

interface SampleControlsProps {
  control: SheetControl;
  /** These two are missing where the source is not the sample. */
  busFault?: StoreApi<SampleFault>;
  isRailFailing?: StoreApi<boolean>;
  isAdFailing: StoreApi<boolean>;
  onSendPush(): void;
}

/** Tells the local sources to fail, so that those states can be seen. */
export function SampleControlsSheet({
  control,
  busFault,
  isRailFailing,
  isAdFailing,
  onSendPush,
}: SampleControlsProps): ReactElement {
  const text = strings.sample;
  return (
    <Sheet control={control} title={text.label} subtitle={text.subtitle}>
      {busFault && <BusFaultChoice fault={busFault} />}
      {isRailFailing && (
        <HealthChoice label={text.railSources} isFailing={isRailFailing} />
      )}
      <HealthChoice label={text.ads} isFailing={isAdFailing} />
      <Button
        kind="secondary"
        label={text.sendPush}
        onPress={() => {
          control.close();
          onSendPush();
        }}
      />
    </Sheet>
  );
}

function BusFaultChoice({
  fault,
}: {
  fault: StoreApi<SampleFault>;
}): ReactElement {
  const { arrivals } = useBus();
  const { busFeed, busFaults } = strings.sample;
  return (
    <>
      <SectionTitle>{busFeed}</SectionTitle>
      <Segmented
        label={busFeed}
        options={busFaults}
        value={useStore(fault)}
        onChange={(next) => {
          fault.setState(next);
          void arrivals.refresh();
        }}
      />
    </>
  );
}

interface HealthChoiceProps {
  label: string;
  isFailing: StoreApi<boolean>;
}

function HealthChoice({ label, isFailing }: HealthChoiceProps): ReactElement {
  return (
    <>
      <SectionTitle>{label}</SectionTitle>
      <Segmented
        label={label}
        options={strings.sample.health}
        value={useStore(isFailing) ? 'failing' : 'working'}
        onChange={(health) => isFailing.setState(health === 'failing')}
      />
    </>
  );
}
