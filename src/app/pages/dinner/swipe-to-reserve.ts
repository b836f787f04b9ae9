import { Component, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { arrowBack } from 'ionicons/icons';
import { SwipeGesture } from '../../components/swipe-gesture';

/** A knob to slide along a track, and beside it a button that does the same. */
@Component({
  selector: 'app-swipe-to-reserve',
  imports: [IonIcon, SwipeGesture],
  host: { class: 'wrap' },
  template: `
    <div
      class="track"
      appSwipeGesture
      [attr.aria-disabled]="disabled()"
      [threshold]="0.5"
      [disabled]="disabled()"
      (swiped)="reserve.emit()"
    >
      Swipe to reserve
      <span class="knob"><ion-icon [icon]="arrow" aria-hidden="true" /></span>
    </div>
    <button type="button" class="button" [disabled]="disabled()" (click)="reserve.emit()">
      Reserve
    </button>
  `,
  styleUrl: './swipe-to-reserve.scss',
})
export class SwipeToReserve {
  readonly disabled = input(false);
  readonly reserve = output();

  protected readonly arrow = arrowBack;
}
