import '@expo/metro-runtime';
import '@/shell/start';
