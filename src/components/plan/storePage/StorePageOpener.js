import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { storePage } from '../../../api/billing/localStore';

// Lends the built-in store the app's navigation, so that its openManage() can show its page.
export default function StorePageOpener() {
    const navigation = useNavigation();
    useEffect(() => storePage.onOpen(() => navigation.navigate('StorePage')), [navigation]);
    return null;
}
