/** A browser moves the page clear of its keyboard by itself. */
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';
