export interface ClockService {
  getNow(): Date;
}
