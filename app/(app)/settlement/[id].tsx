export { EditSettlementScreen as default } from '@/components/settlements/editor/SettlementEditorScreen';
