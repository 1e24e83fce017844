export { AppFrame as default } from '@/shell/app-frame';
export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';
