import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSiteRefresh } from '../../hooks/useSite';
import { contentStyle, sizes, spacing } from '../../theme';
import DuskPicture from '../DuskPicture';
import Screen from '../Screen';
import HomeHeader from './HomeHeader';

const INITIAL_HEADER_HEIGHT = 177;
// The picture's ground continues behind the first card.
const PICTURE_OVERLAP = 76;

/**
 * Home's frame: the header, `children`, the virtualised `sections` or else `placeholder`, then
 * `footer`. The picture is a backdrop, to reach under the status bar, and moves with the list.
 */
const HomeList = ({ sections = [], placeholder, footer, children }) => {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(useSiteRefresh());
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT);
  const [scrollY] = useState(() => new Animated.Value(0));

  const handleScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
    useNativeDriver: true,
  });
  const translateY = scrollY.interpolate({
    inputRange: [0, 1],
    outputRange: [0, -1],
    extrapolateLeft: 'clamp',
  });
  const backdrop = (
    <Animated.View style={{ transform: [{ translateY }] }}>
      <DuskPicture height={insets.top + headerHeight + PICTURE_OVERLAP} />
    </Animated.View>
  );

  return (
    <Screen hasBottomBar isScrollable={false} backdrop={backdrop}>
      <Animated.SectionList
        sections={sections}
        renderSectionHeader={({ section }) => section.header}
        renderSectionFooter={({ section }) => section.footer}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <>
            <HomeHeader
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            />
            <View style={styles.children}>{children}</View>
          </>
        }
        ListEmptyComponent={placeholder}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        onScroll={handleScroll}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { ...contentStyle, maxWidth: sizes.gridWidth },
  children: { gap: spacing.md, marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});

export default HomeList;
