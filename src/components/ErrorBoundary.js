import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { ScrollView } from 'react-native';
import { shared } from '../styles/theme';
import reportError from '../utilities/reportError';
import Banner from './Banner';
import Page from './Page';
import PillButton from './PillButton';

// Stands in for the screens when one of them fails to render. The app's state lives above it, so
// every edit is still there when they start again from Home.
export default class ErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    componentDidCatch(error) {
        reportError(error, 'showing a screen');
        // If the first screen failed, the splash is still up.
        SplashScreen.hide();
    }

    render() {
        if (!this.state.hasFailed) {
            return this.props.children;
        }
        return (
            <Page title="Face Blur">
                <ScrollView contentContainerStyle={shared.column}>
                    <Banner message="Something went wrong. Your photos and edits are kept." />
                    <PillButton
                        label="Back to Home"
                        onPress={() => this.setState({ hasFailed: false })}
                    />
                </ScrollView>
            </Page>
        );
    }
}
