import {
  createContext,
  type Dispatch,
  Fragment,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The open sheets and dialogs by id, in the order in which they opened. */
type Overlays = ReadonlyMap<string, ReactNode>;

interface Props {
  children: ReactNode;
}

const SetOverlaysContext = createContext<Dispatch<SetStateAction<Overlays>>>(
  () => {
    throw new Error('OverlayPortal needs an OverlayHost around it');
  },
);

/** Draws its descendants' overlays over `children`, which a screen reader then skips. */
export function OverlayHost({ children }: Props): ReactNode {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  return (
    <SetOverlaysContext value={setOverlays}>
      <View
        collapsable={false}
        aria-hidden={overlays.size > 0}
        style={styles.fill}
      >
        {children}
      </View>
      {[...overlays].map(([id, overlay]) => (
        <Fragment key={id}>{overlay}</Fragment>
      ))}
    </SetOverlaysContext>
  );
}

/** Renders `children` in the nearest OverlayHost, where they get that host's contexts. */
export function OverlayPortal({ children }: Props): ReactNode {
  const id = useId();
  const setOverlays = useContext(SetOverlaysContext);
  useLayoutEffect(
    () => setOverlays(overlays => new Map(overlays).set(id, children)),
    [setOverlays, id, children],
  );
  useLayoutEffect(
    () => () =>
      setOverlays(
        overlays => new Map([...overlays].filter(([key]) => key !== id)),
      ),
    [setOverlays, id],
  );
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
