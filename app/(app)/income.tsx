export { IncomeScreen as default } from '@/components/income/IncomeScreen';
