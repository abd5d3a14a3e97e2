@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw scroll indicators over the content. */
* {
  scrollbar-width: none;
}

.banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.banner {
  display: flex;
  align-items: start;
  border-radius: 20px;
  background: #27272a;
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%);
}

.banner button {
  border: 0;
  background: none;
  color: #fafafa;
  font:
    14px/1.4 system-ui,
    sans-serif;
  cursor: pointer;
}

.banner-content {
  display: grid;
  flex: 1;
  gap: 2px;
  padding: 14px 0 14px 16px;
  text-align: start;
}

.banner-content span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.banner .banner-dismiss {
  width: 44px;
  height: 44px;
  font-size: 20px;
}
