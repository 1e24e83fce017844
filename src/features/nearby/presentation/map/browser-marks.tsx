import type { Map } from 'maplibre-gl';
import {
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { MapMark } from './map-canvas-props';

const LAYER: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  zIndex: 1,
  pointerEvents: 'none',
};
const MARK: CSSProperties = {
  position: 'absolute',
  display: 'flex',
  width: 'max-content',
  translate: '-50% -50%',
};

interface BrowserMarksProps {
  map: Map;
  marks: readonly MapMark[];
}

/** Draws the marks over the map, and moves them on each of its frames. */
export function BrowserMarks({ map, marks }: BrowserMarksProps): ReactElement {
  const layer = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    function follow(): void {
      marks.forEach(({ at, offset }, index) => {
        const { x, y } = map.project(at);
        const { style } = layer.current?.children[index] as HTMLElement;
        style.transform = `translate(${x + offset.x}px, ${y + offset.y}px)`;
      });
    }
    follow();
    return map.on('move', follow).unsubscribe;
  }, [map, marks]);

  return (
    <div ref={layer} style={LAYER}>
      {marks.map(({ key, view }) => (
        <div key={key} style={MARK}>
          {view}
        </div>
      ))}
    </div>
  );
}
