main,
form {
  display: grid;
  gap: 12px;
}

main {
  width: 360px;
  margin: auto;
  padding: 20px;
}

h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 21px;
  font-weight: 800;
  &::before {
    content: "";
    width: 30px;
    height: 30px;
    background: var(--brand);
    mask: url("../../assets/images/mark.svg") center / contain;
  }
}

h2 {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
  font-size: 17px;
  font-weight: 600;
}

footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-block: -4px -12px;
  min-width: 0;
  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.caption {
  color: var(--muted);
  font-size: 14px;
  line-height: 20px;
}

.card {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 12px;
  border-radius: var(--radius);
  background: var(--card);
  box-shadow: 0 1px 2px rgb(20 16 40 / 8%);
  &.empty {
    flex-direction: column;
    gap: 8px;
    padding: 24px 20px;
    text-align: center;
  }
}

.video-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: 12px;
  background: var(--tint);
  &::before {
    content: "";
    width: 22px;
    height: 22px;
    background: var(--ink);
    clip-path: polygon(15% 0, 100% 50%, 15% 100%);
  }
}

.notice {
  padding: 12px 14px;
  border-radius: var(--radius);
  font-size: 14px;
  line-height: 20px;
  strong {
    display: block;
    font-size: 16px;
    line-height: 24px;
  }
  &.info {
    background: var(--tint);
    color: var(--ink);
  }
  &.success {
    background: var(--goodTint);
    color: var(--good);
  }
  &.error {
    background: var(--badTint);
    color: var(--bad);
  }
}
