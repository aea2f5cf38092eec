export { NewSettlementScreen as default } from '@/components/settlements/editor/SettlementEditorScreen';
