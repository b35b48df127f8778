import './panel.css';
import { renderInto } from '../renderInto';
import { PreviewPage } from './PreviewPage';

renderInto('root', <PreviewPage />);
