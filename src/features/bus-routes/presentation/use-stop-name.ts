import { strings } from '@/core/strings';
import { useStopsByCode } from '@/features/bus/presentation/bus-context';

/** Names a stop, by its code if the stop list lacks it. */
export function useStopName(): (code: string) => string {
  const stops = useStopsByCode();
  return (code) => stops?.get(code)?.description ?? strings.bus.stop(code);
}
