export { default } from '../FaultReport/ReportFault';
