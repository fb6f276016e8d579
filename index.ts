import 'expo-router/entry';

// Android starts this file without any screen, to redraw a widget or to stop the alarm.
// Loading the device services registers their handlers for that.
import './src/redux/services/device/createDeviceServices';
