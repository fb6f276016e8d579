export { WidgetLinkScreen as default } from '@/components/widgets/WidgetLinkScreen';
