// On a phone, the router runs the launch through `app/+native-intent.ts`.
import 'expo-router/entry';
