.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  font-family: Quicksand_600SemiBold, Nunito_600SemiBold, system-ui, sans-serif;
}

.devices {
  display: flex;
  flex: 1;
  min-width: 0;
}

.car {
  display: flex;
  position: relative;
  flex: 0 1 800px;
  min-width: min(560px, 100%);
  height: 480px;
  contain: paint;
}

/* A narrow window is the phone itself, and a connected car takes its place. */
@media not ((min-width: 860px) and (min-height: 560px)) {
  .phone {
    flex: 1;
  }

  .car {
    position: absolute;
    inset: 0;
    height: auto;
  }
}

@media (min-width: 860px) and (min-height: 560px) {
  .workbench {
    background: radial-gradient(circle at 38% 42%, #303356, #1b1c2e 62%);
  }

  .devices {
    align-items: center;
    justify-content: safe center;
    gap: 40px;
    padding: 0 32px;
    overflow-x: auto;
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 56px);
  }

  .phone-landscape {
    width: 844px;
    height: 390px;
  }

  .phone,
  .car {
    border: 10px solid #05060b;
    border-radius: 56px;
    background: #05060b;
    box-shadow:
      0 0 0 2px #4a4d6c,
      0 24px 60px rgb(0 0 0 / 45%);
  }

  .car {
    border-radius: 26px;
  }

  .phone-screen {
    anchor-name: --phone-screen;
    border-radius: 46px;
  }

  /* React Native's Modal renders at the end of the body; this confines it to the phone. */
  body > div:has([aria-modal]) {
    position: fixed;
    position-anchor: --phone-screen;
    position-area: center;
    place-self: stretch;
    border-radius: 46px;
    contain: paint;
  }
}
