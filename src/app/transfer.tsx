export { TransferScreen as default } from '@/features/saved/transfer/presentation/transfer-screen';
export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';
