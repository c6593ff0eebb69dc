import { getElement } from '../dom';

getElement('print').addEventListener('click', () => window.print());
