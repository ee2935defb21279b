import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import Feather from '@expo/vector-icons/Feather';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import GuardedScreen from './src/components/GuardedScreen';
import StorePageOpener from './src/components/plan/storePage/StorePageOpener';
import Questions from './src/components/Questions';
import StrayTapGuard from './src/components/StrayTapGuard';
import Toast from './src/components/Toast';
import BatchQueue from './src/screens/BatchQueue';
import Editor from './src/screens/Editor';
import Export from './src/screens/Export';
import Home from './src/screens/Home';
import Legal from './src/screens/Legal';
import Paywall from './src/screens/Paywall';
import Settings from './src/screens/Settings';
import StorePage from './src/screens/StorePage';
import { AppProvider } from './src/state/AppContext';

SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator();

// Swipe-back covers the whole screen on iOS, and would take drags that are meant for the photo.
const NO_SWIPE_BACK = { gestureEnabled: false, headerBackButtonMenuEnabled: false };

const FROM_BELOW = { animation: 'slide_from_bottom' };

const guarded = ({ children }) => <GuardedScreen>{children}</GuardedScreen>;

function Screens() {
    return (
        <NavigationContainer onReady={SplashScreen.hide} documentTitle={{ enabled: false }}>
            <StatusBar style="light" />
            <StorePageOpener />
            <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
                <Stack.Screen name="Home" component={Home} />
                <Stack.Screen name="BatchQueue" component={BatchQueue} />
                <Stack.Screen name="Editor" component={Editor} options={NO_SWIPE_BACK} />
                <Stack.Screen name="Export" component={Export} options={NO_SWIPE_BACK} />
                <Stack.Screen name="Paywall" component={Paywall} options={FROM_BELOW} />
                <Stack.Screen name="Legal" component={Legal} />
                <Stack.Screen name="Settings" component={Settings} />
                <Stack.Screen name="StorePage" component={StorePage} options={FROM_BELOW} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}

export default function App() {
    const [fontsReady, fontError] = useFonts({
        DMSans_400Regular,
        DMSans_700Bold,
        ...Feather.font,
    });
    if (!fontsReady && !fontError) {
        return null;
    }

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <StrayTapGuard>
                    <ActionSheetProvider>
                        <AppProvider>
                            <Questions>
                                <ErrorBoundary>
                                    <Screens />
                                </ErrorBoundary>
                            </Questions>
                            <Toast />
                        </AppProvider>
                    </ActionSheetProvider>
                </StrayTapGuard>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
