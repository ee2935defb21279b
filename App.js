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
import Home from './src/screens/Home';
import { AppProvider } from './src/state/AppContext';

SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator();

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
                <ActionSheetProvider>
                    <AppProvider>
                        <NavigationContainer onReady={SplashScreen.hide}>
                            <StatusBar style="light" />
                            <Stack.Navigator screenOptions={{ headerShown: false }}>
                                <Stack.Screen name="Home" component={Home} />
                            </Stack.Navigator>
                        </NavigationContainer>
                    </AppProvider>
                </ActionSheetProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
