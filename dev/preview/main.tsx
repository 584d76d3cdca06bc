import {createRoot} from 'react-dom/client';
import {createAppStore} from '../../store/store';
import {StackNavigator} from '../StackNavigator';
import {createPreviewHandle} from './createPreviewHandle';
import {createPreviewServices} from './createPreviewServices';
import {parseOptions} from './options';
import {PhoneScreen, setWindowElement} from './PhoneScreen';

const options = parseOptions(location.search);
const services = await createPreviewServices(options);
const store = createAppStore(services);
window.preview = createPreviewHandle(services, store);

const phone = document.getElementById('phone')!;
phone.style.setProperty('--font-scale', String(options.fontScale));
setWindowElement(phone);
createRoot(phone).render(
  <PhoneScreen>
    <StackNavigator
      stack={services.navigator}
      services={services}
      store={store}
    />
  </PhoneScreen>,
);
