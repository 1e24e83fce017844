/** Lists the first texts that contain a needle, up to a limit. */
export type SubstringScan = (needle: string, limit: number) => number[];

/** The texts are searched as one string, so the engine does the looping. */
export function createSubstringScan(texts: readonly string[]): SubstringScan {
  const all = texts.join('\n');
  let length = 0;
  const ends = texts.map((text) => (length += text.length + 1));

  function textAt(position: number, from: number): number {
    let low = from;
    let high = ends.length - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((ends[middle] ?? 0) <= position) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return (needle, limit) => {
    const found: number[] = [];
    let index = 0;
    let position = needle ? all.indexOf(needle) : -1;
    while (position !== -1 && found.length < limit) {
      index = textAt(position, index);
      found.push(index);
      position = all.indexOf(needle, ends[index]);
    }
    return found;
  };
}
