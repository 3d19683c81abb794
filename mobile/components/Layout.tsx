import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useScrollToTop } from '@react-navigation/native'
import { type PropsWithChildren, type ReactNode, use, useEffect, useRef, useState } from 'react'
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useOnline } from '@/hooks/useOnline'
import { useNavigation } from '@/navigation/routes'
import { layout, size, space, useTheme } from '@/theme'
import { Header, type HeaderProps } from './Header'
import { OfflineBanner } from './OfflineBanner'
import { PullToRefresh } from './PullToRefresh'

interface LayoutProps extends HeaderProps, PropsWithChildren {
  /** Leaves out the app bar, for a screen whose hero names it. */
  headerless?: boolean
  /** Stays on the blue below the title: a search field, tabs or the step bar. */
  bar?: ReactNode
  barStyle?: ViewStyle
  /** Stands on the blue, and scrolls away with the page. */
  hero?: ReactNode
  /** Shown below the title once the hero has scrolled away. */
  scrolledSubtitle?: string
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  /** The surface colour as the ground, for forms. */
  plain?: boolean
  refreshable?: boolean
  /** False where the child is a list that scrolls by itself. It then gets no padding. */
  scroll?: boolean
  /** Names the tab that is shown, so that each starts at its top. */
  pageKey?: string
}

/** The frame around every screen. */
export const Layout = ({
  headerless, bar, barStyle, hero, scrolledSubtitle, footer, plain, refreshable, scroll = true, pageKey, children, ...header
}: LayoutProps): ReactNode => {
  const { colors } = useTheme()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const online = useOnline()
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined
  const [scrolled, setScrolled] = useState(false)
  const page = useRef<ScrollView>(null)
  useScrollToTop(page)

  useEffect(() => navigation.setOptions({ title: header.title }), [navigation, header.title])

  const blue = { backgroundColor: colors.appBar }
  const ground = { backgroundColor: plain ? colors.surface : colors.background }
  const heroBand = hero ? <View style={blue}><View style={[layout.column, styles.onBlue]}>{hero}</View></View> : null

  return (
    <View style={[layout.fill, ground, { paddingBottom: aboveTabs ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View role="banner" style={[blue, { paddingTop: insets.top }]}>
          {!headerless && <Header {...header} subtitle={(scrolled && scrolledSubtitle) || header.subtitle} />}
          {bar ? <View style={[layout.column, styles.onBlue, barStyle]}>{bar}</View> : null}
          {!online && <OfflineBanner />}
        </View>
        <View role="main" style={layout.fill}>
          {scroll && heroBand && <View style={[styles.behindHero, blue]} />}
          {scroll ? (
            <ScrollView
              key={pageKey}
              ref={page}
              tabIndex={Platform.OS === 'web' ? 0 : undefined}
              contentContainerStyle={styles.grow}
              keyboardShouldPersistTaps="handled"
              scrollEventThrottle={50}
              onScroll={scrolledSubtitle ? ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > size.touch) : undefined}
              refreshControl={refreshable ? <PullToRefresh tintColor={hero ? colors.onAppBar : colors.primary} /> : undefined}
            >
              {heroBand}
              <View style={[styles.grow, ground]}>
                <View style={[layout.column, styles.grow, styles.content]}>{children}</View>
              </View>
            </ScrollView>
          ) : (
            <>
              {heroBand}
              <View style={[layout.column, layout.fill]}>{children}</View>
            </>
          )}
          {footer ? <View style={ground}><View style={[layout.column, styles.footer]}>{footer}</View></View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  onBlue: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  // What iOS shows when the page is pulled down past its top.
  behindHero: { position: 'absolute', top: 0, left: 0, right: 0, height: '40%' },
  content: { padding: space.lg, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg, gap: space.sm },
})
