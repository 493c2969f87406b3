.overview {
  overflow: hidden;
}

.hero {
  width: calc(100% + 40px);
  margin: -20px -20px 4px;
  aspect-ratio: 3 / 2;
  object-fit: cover;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.badge {
  padding: 2px 10px;
  border-radius: 8px;
  font:
    600 12px/22px Poppins,
    sans-serif;
}

.itinerary,
.inclusions {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.itinerary {
  gap: 16px;
  font-size: 14px;
  line-height: 20px;
}

.itinerary li {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}

.itinerary h3 {
  font:
    600 15px/22px Poppins,
    sans-serif;
}

.itinerary img {
  flex: none;
  width: 72px;
  height: 72px;
  border-radius: 12px;
  object-fit: cover;
}

.inclusions li {
  display: flex;
  gap: 10px;
}

.inclusions li::before {
  content: '✓';
  color: var(--primary);
}

.price-bar {
  position: sticky;
  bottom: 12px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 12px 16px;
  border-color: var(--primary);
  box-shadow: 0 6px 24px rgb(0 0 0 / 20%);
  font-size: 13px;
  line-height: 18px;
}

.price {
  font:
    600 22px/28px Poppins,
    sans-serif;
}

.price-bar .button {
  flex: 1 0 auto;
  width: auto;
}
