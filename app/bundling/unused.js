/** By package, imports of parts that the app never calls. Each becomes `{}`. */
const UNUSED = {
  zod: [
    // Messages in some fifty languages; the app words its own.
    /\/locales\/index\.c?js$/,
    // Schemas turned into code or text, and back.
    /\/(compile|serialize|deserialize|from-json-schema)\.c?js$/,
  ],
  '@sentry/react-native': [
    // What would record a session, the screen or touches, and feedback forms.
    /\/(browserReplay|screenshot|viewhierarchy|touchevents|FeedbackWidgetProvider)$/,
    // Performance tracing and profiling, which start only with a sample rate.
    /^\.\.?\/(tracing|profiling\/integration)$/,
    /\/(appStart|stalltracking|userInteraction|timeToDisplayIntegration)$/,
  ],
  // A CSS parser, for a logo in the middle of a QR code.
  'react-native-qrcode-svg': [/^react-native-svg\/css$/],
  // Filters, and drawing from XML.
  'react-native-svg': [/^\.\/(elements\/filters\/|Fe\w+NativeComponent$|xml$)/],
  'react-native-reanimated': [
    // Ready-made layout animations, such as `FadeIn`.
    /^\.\/default(Animations|Transitions)\b/,
    // A frame counter.
    /\/PerformanceMonitor$/,
  ],
  // Translations with markup inside.
  'react-i18next': [/^\.\/(Icu)?Trans(WithoutContext)?\.js$/],
  // The drawer, the older swipeable, and replacements for React Native's buttons.
  'react-native-gesture-handler': [
    /^\.\/components\/(DrawerLayout|Swipeable|Pressable|touchables)$/,
  ],
  // Notifee shows, schedules and hears of notifications, and makes the channels.
  'expo-notifications': [
    /^\.\/\w*(Channel|Categor|Schedul|schedul|dismiss|Presented|Badge|Trigger)\w*Async$/,
  ],
  // A toolbar over the keyboard, and a chat's scrolling.
  'react-native-keyboard-controller': [
    /^\.\/Keyboard(Toolbar|ChatScrollView)$/,
  ],
};

const UNUSED_ON_PHONES = {
  'react-native-reanimated': [/^\.\.\/layoutReanimation\/web\b/],
};

const UNUSED_IN_BROWSERS = {
  // Animated lists and images, which would load every kind of list at start.
  'react-native-web': [
    /^\.\/components\/Animated(FlatList|SectionList|ScrollView|Image)$/,
  ],
  // Screens draw their own headers.
  '@react-navigation/elements': [/^\.\/Header\/Header\.js$/],
};

const UNUSED_IN_RELEASES = {
  // A check of its companion's version.
  'react-native-reanimated': [/\/platform-specific\/workletsVersion\b/],
};

const PACKAGE = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

function isUnused(source, importer, {platform, dev}) {
  const [, name] = PACKAGE.exec(importer.replaceAll('\\', '/')) ?? [];
  const lists = [
    UNUSED,
    platform === 'web' ? UNUSED_IN_BROWSERS : UNUSED_ON_PHONES,
    dev ? {} : UNUSED_IN_RELEASES,
  ];
  return lists.some(list => list[name]?.some(part => part.test(source)));
}

module.exports = {isUnused};
