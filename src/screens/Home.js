import Page from '../components/Page';

export default function Home() {
    return <Page title="Face Blur" />;
}
