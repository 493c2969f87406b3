import { useEffect } from 'react';
import { ScrollView } from 'react-native';

const { default: FlatList } = jest.requireActual(
  'react-native/Libraries/Lists/FlatList',
);

const VIEWPORT = { x: 0, y: 0, width: 390, height: 900 };
const ROW_HEIGHT = 100;

function MeasuredScrollView(props) {
  const { data, onLayout, onContentSizeChange } = props;
  const contentHeight = (1 + (data?.length ?? 0)) * ROW_HEIGHT;
  // As on a phone, the events arrive after the render's effects.
  useEffect(() => {
    const timeout = setTimeout(() => {
      onLayout({ nativeEvent: { layout: VIEWPORT } });
      onContentSizeChange(VIEWPORT.width, contentHeight);
    });
    return () => clearTimeout(timeout);
  });
  return <ScrollView {...props} />;
}

/**
 * Jest lays nothing out, so a FlatList never reaches its end. This reports the sizes of
 * a plain vertical list; the tests of the other kinds send their own events.
 */
export default function MeasuredFlatList(props) {
  if (props.horizontal || props.inverted || props.pagingEnabled)
    return <FlatList {...props} />;
  return (
    <FlatList
      {...props}
      renderScrollComponent={(scrollProps) => (
        <MeasuredScrollView {...scrollProps} />
      )}
    />
  );
}
