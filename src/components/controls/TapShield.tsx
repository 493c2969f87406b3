import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SHIELD_RADIUS = 28;
const AFTER_TAP_DURATION_MS = 600;
// Longer than the shield after a tap, because the user cannot predict when a response
// changes the screen.
const AFTER_REQUEST_DURATION_MS = 1_000;

export interface TapPoint {
  pageX: number;
  pageY: number;
}

interface Shield extends TapPoint {
  durationMs: number;
}

interface ShieldController {
  /** Returns false for a tap inside the shield, and otherwise moves the shield to it. */
  acceptTap: (controlId: string, point: TapPoint) => boolean;
  /** Shields the last tap's point again, if that tap was on `controlId`. */
  renewShield: (controlId: string) => void;
}

const ShieldContext = createContext<ShieldController | undefined>(undefined);

function isInsideShield(shield: Shield, { pageX, pageY }: TapPoint): boolean {
  return (
    Math.abs(pageX - shield.pageX) < SHIELD_RADIUS &&
    Math.abs(pageY - shield.pageY) < SHIELD_RADIUS
  );
}

/**
 * Briefly covers the point of the last tap, so that a second tap cannot reach whatever
 * has appeared or moved there. The rest of the screen responds at once.
 */
export function TapShield({ children }: { children: ReactNode }): ReactNode {
  const [shield, setShield] = useState<Shield>();
  const shieldRef = useRef<Shield>(undefined);
  const lastTapRef = useRef<{ controlId: string; point: TapPoint }>(undefined);

  // The duration counts from the commit, so a slow render does not use it up.
  useLayoutEffect(() => {
    shieldRef.current = shield;
    if (!shield) return;
    const timeout = setTimeout(() => setShield(undefined), shield.durationMs);
    return () => clearTimeout(timeout);
  }, [shield]);

  const controller = useMemo<ShieldController>(
    () => ({
      acceptTap(controlId, point) {
        // A tap during a slow render is hit-tested before the shield's view exists.
        if (shieldRef.current && isInsideShield(shieldRef.current, point))
          return false;
        lastTapRef.current = { controlId, point };
        setShield({ ...point, durationMs: AFTER_TAP_DURATION_MS });
        return true;
      },
      renewShield(controlId) {
        if (lastTapRef.current?.controlId !== controlId) return;
        const { point } = lastTapRef.current;
        setShield({ ...point, durationMs: AFTER_REQUEST_DURATION_MS });
      },
    }),
    [],
  );

  return (
    <ShieldContext value={controller}>
      {children}
      {shield && (
        <View
          aria-hidden
          style={[
            styles.shield,
            {
              left: shield.pageX - SHIELD_RADIUS,
              top: shield.pageY - SHIELD_RADIUS,
            },
          ]}
        />
      )}
    </ShieldContext>
  );
}

/**
 * Returns the function that decides whether a tap counts. After a request, the shield
 * is renewed when `isBusy` ends, and again when the refetched data changes `label` or
 * unmounts the control.
 */
export function useTapShield(
  label: string | undefined,
  isBusy: boolean | undefined,
): (point: TapPoint) => boolean {
  const controller = use(ShieldContext);
  const controlId = useId();
  const isAwaitingRefetch = useRef(false);

  useLayoutEffect(() => {
    if (!isBusy) return;
    isAwaitingRefetch.current = true;
    return () => controller?.renewShield(controlId);
  }, [controller, controlId, isBusy]);

  useLayoutEffect(
    () => () => {
      if (isAwaitingRefetch.current) controller?.renewShield(controlId);
      isAwaitingRefetch.current = false;
    },
    [controller, controlId, label],
  );

  return (point) => controller?.acceptTap(controlId, point) ?? true;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: SHIELD_RADIUS * 2,
    height: SHIELD_RADIUS * 2,
    // On Android, Gesture Handler passes touches through a view without a background.
    backgroundColor: '#00000001',
  },
});
